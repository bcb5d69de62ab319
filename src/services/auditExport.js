import { getAuditExportPath } from '../api/auditEvents';
import { ApiError } from '../api/errors';

/** Downloads the study's audit trail as CSV and opens the share sheet. */
export const shareAuditTrail = async ({
  platform,
  account,
  studyId,
  title,
}) => {
  const { files, server, share } = platform;
  const path = `${files.exportsDirectory}/audit-trail.csv`;
  await files.remove(path);
  const { status } = await files
    .download({
      url: server.baseUrl + getAuditExportPath(studyId),
      headers: { Authorization: `Bearer ${account.accessToken}` },
      path,
      onProgress: () => {},
    })
    .result.catch(() => ({ status: null }));
  if (status !== 200) {
    await files.remove(path);
    if (status === 401) {
      account.expire();
    }
    throw new ApiError({ status, code: status ? 'unknown' : 'unreachable' });
  }
  await share.shareFile({ path, mimeType: 'text/csv', title });
};
