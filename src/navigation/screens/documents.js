import DocumentAudienceScreen from '../../screens/coordinator/DocumentAudienceScreen';
import DocumentDetailScreen from '../../screens/coordinator/DocumentDetailScreen';
import DocumentEditorScreen from '../../screens/coordinator/DocumentEditorScreen';
import DocumentPreviewScreen from '../../screens/coordinator/DocumentPreviewScreen';
import DocumentUploadScreen from '../../screens/coordinator/DocumentUploadScreen';
import DocumentVersionScreen from '../../screens/coordinator/DocumentVersionScreen';
import DocumentViewerScreen from '../../screens/participant/DocumentViewerScreen';

export const PARTICIPANT_DOCUMENT_SCREENS = {
  DocumentViewer: DocumentViewerScreen,
};

export const COORDINATOR_DOCUMENT_SCREENS = {
  DocumentUpload: DocumentUploadScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentEditor: DocumentEditorScreen,
  DocumentVersion: DocumentVersionScreen,
  DocumentAudience: DocumentAudienceScreen,
  DocumentPreview: DocumentPreviewScreen,
};
