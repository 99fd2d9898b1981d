import { DateEditor } from './date/DateEditor';
import { AreaEditor } from './location/AreaEditor';
import { PositionEditor } from './location/PositionEditor';
import { CAMERA_ICONS, MediaGridEditor } from './media/MediaGridEditor';
import { VoiceEditor } from './media/VoiceEditor';
import { NumberEditor } from './number/NumberEditor';
import { ReferenceListEditor } from './reflist/ReferenceListEditor';
import { SignatureEditor } from './signature/SignatureEditor';
import { AddressEditor } from './swiss/AddressEditor';
import { CompanyEditor } from './swiss/CompanyEditor';
import { IbanEditor } from './swiss/IbanEditor';
import { LinkEditor } from './swiss/LinkEditor';
import { TableEditor } from './table/TableEditor';
import { TextEditor } from './text/TextEditor';

/**
 * `{ icon, Editor, errorNamespace? }` by field type. Fields and table cells use the same Editor,
 * with the props `field`, `fieldPath`, `label`, `value`, `isReadOnly`, `hasError`, `onFocus`,
 * `onBlur`, and `onChange(value)` and `onEdits(edits)`, which resolve to whether they took effect.
 * With `readsOwnValue`, the Editor gets no `value` and is not rendered when it changes.
 */
export const FIELD_TYPES = {
  text: { icon: 'text-outline', Editor: TextEditor, readsOwnValue: true },
  number: { icon: 'calculator-outline', Editor: NumberEditor },
  date: { icon: 'calendar-outline', Editor: DateEditor },
  reflist: { icon: 'list-outline', Editor: ReferenceListEditor },
  table: { icon: 'grid-outline', Editor: TableEditor, readsOwnValue: true },
  photo: { icon: CAMERA_ICONS.photo, Editor: MediaGridEditor },
  video: { icon: CAMERA_ICONS.video, Editor: MediaGridEditor },
  voice: { icon: 'mic-outline', Editor: VoiceEditor },
  gps: { icon: 'navigate-outline', Editor: PositionEditor },
  area: { icon: 'map-outline', Editor: AreaEditor, errorNamespace: 'location' },
  address: { icon: 'location-outline', Editor: AddressEditor },
  company: { icon: 'business-outline', Editor: CompanyEditor, errorNamespace: 'swiss' },
  iban: { icon: 'card-outline', Editor: IbanEditor, errorNamespace: 'swiss' },
  link: { icon: 'link-outline', Editor: LinkEditor },
  signature: { icon: 'pencil-outline', Editor: SignatureEditor },
};
