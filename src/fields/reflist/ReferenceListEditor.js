import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { ListItemPicker } from './ListItemPicker';
import { ListItemSegments } from './ListItemSegments';

const MAX_SEGMENT_COUNT = 4;
const MAX_SEGMENT_LABEL_LENGTH = 24;

export function ReferenceListEditor(props) {
  const localizeText = useLocalizeText();
  const list = useDraftEditor().listsById[props.field.listId];
  const fitsInSegments =
    list.items.length <= MAX_SEGMENT_COUNT &&
    list.items.every(item => localizeText(item.label).length <= MAX_SEGMENT_LABEL_LENGTH);

  return fitsInSegments ? (
    <ListItemSegments list={list} {...props} />
  ) : (
    <ListItemPicker list={list} {...props} />
  );
}
