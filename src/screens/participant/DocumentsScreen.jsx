const DocumentsScreen = () => null;

export default DocumentsScreen;
