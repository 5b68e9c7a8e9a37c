// Stored numbers and codes, grouped the way people read them out.

export function spacedCnic(cnic: string): string {
  return cnic.replace(/^(\d{5})(\d{7})(\d)$/, '$1-$2-$3');
}

export function spacedMobile(mobile: string): string {
  return mobile.replace(/^(\d{4})(\d{7})$/, '$1-$2');
}

export function spacedCode(code: string): string {
  return code.replace(/^(\w{4})(\w{4})$/, '$1-$2');
}
