const DocumentSync = () => null;

export default DocumentSync;
