/**
 * The server behind cloud backups, as docs/cloud.md describes it. While any
 * value is blank, Connect asks the user for all three. None is a secret.
 */
export const CLOUD_SERVER = {
  issuer: '',
  clientId: '',
  folderUrl: '',
};
