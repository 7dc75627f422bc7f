import IconTile from '../../components/IconTile';
import { getFileKind } from '../../utils/attachments';

const KIND_APPEARANCES = {
  image: { icon: 'image', tone: 'violet' },
  scan: { icon: 'image', tone: 'violet' },
  pdf: { icon: 'document-text', tone: 'red' },
  document: { icon: 'document-text', tone: 'blue' },
  spreadsheet: { icon: 'grid', tone: 'green' },
  presentation: { icon: 'easel', tone: 'orange' },
  text: { icon: 'document-text', tone: 'teal' },
};

export default function FileIcon({ file }) {
  return <IconTile {...KIND_APPEARANCES[getFileKind(file)]} />;
}
