export interface InstallationTables {
  /** One row, which tells the secret that this data was written with from any other. */
  installation: { id: 1; fingerprint: string };
}
