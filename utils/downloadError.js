/** A download was refused, interrupted or incomplete. */
export class DownloadError extends Error {
  name = 'DownloadError';
}
