import { AddressEditor } from './AddressEditor';
import { CompanyEditor } from './CompanyEditor';
import { IbanEditor } from './IbanEditor';
import { LinkEditor } from './LinkEditor';

export const swissFieldTypes = {
  address: { icon: 'location-outline', Editor: AddressEditor },
  company: { icon: 'business-outline', Editor: CompanyEditor, errorNamespace: 'swiss' },
  iban: { icon: 'card-outline', Editor: IbanEditor, errorNamespace: 'swiss' },
  link: { icon: 'link-outline', Editor: LinkEditor },
};
