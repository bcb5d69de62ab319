import { getAuditExportPath } from '../api/auditEvents';
import { downloadResource } from './downloadResource';

/** Downloads the study's audit trail as CSV and opens the share sheet. */
export const shareAuditTrail = async ({
  platform,
  account,
  studyId,
  title,
}) => {
  const { files, share } = platform;
  const path = `${files.exportsDirectory}/audit-trail.csv`;
  await files.remove(path);
  const url = getAuditExportPath(studyId);
  await downloadResource({ platform, account }, { url, path });
  await share.shareFile({ path, mimeType: 'text/csv', title });
};
