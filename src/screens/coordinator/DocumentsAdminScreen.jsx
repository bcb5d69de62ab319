const DocumentsAdminScreen = () => null;

export default DocumentsAdminScreen;
