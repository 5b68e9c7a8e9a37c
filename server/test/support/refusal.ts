/** What `toMatchObject` expects of a refused call. */
export const refusal = (status: number, code: string) => ({ status, body: { code } });
