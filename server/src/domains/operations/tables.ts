import type {
  AppRelease,
  FundraisingVerification,
  Installation,
  Product,
  Technician,
} from '@payments-admin/contract';
import type { Editable } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    products: Omit<Product, 'version'> & Editable;
    technicians: Omit<Technician, 'version'> & Editable;
    installations: Omit<Installation, 'version' | 'merchantName' | 'technicianName'> & Editable;
    fundraising: Omit<FundraisingVerification, 'version' | 'merchantName'> & Editable;
    releases: Omit<AppRelease, 'version' | 'revision'> & Editable & { label: string };
  }
}
