import SaveFooter from '../forms/SaveFooter';
import TransferProgress from './TransferProgress';

/** The upload's progress while it runs, and otherwise a SaveFooter with the other props. */
const UploadFooter = ({ upload, ...footerProps }) =>
  upload.isActive ? (
    <TransferProgress direction="upload" transfer={upload} />
  ) : (
    <SaveFooter icon="cloud-upload-outline" {...footerProps} />
  );

export default UploadFooter;
