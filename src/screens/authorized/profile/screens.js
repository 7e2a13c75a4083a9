import FileViewerScreen from './FileViewerScreen';

export default { FileViewer: FileViewerScreen };
