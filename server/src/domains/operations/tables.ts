import type {
  AppRelease,
  FundraisingVerification,
  Installation,
  Product,
  Technician,
} from '@payments-admin/contract';
import type { Editable } from '../../core/db/columns';

export interface OperationsTables {
  products: Omit<Product, 'version'> & Editable;
  technicians: Omit<Technician, 'version'> & Editable;
  installations: Omit<Installation, 'version' | 'merchantName' | 'technicianName'> & Editable;
  fundraising: Omit<FundraisingVerification, 'version' | 'merchantName'> & Editable;
  releases: Omit<AppRelease, 'version' | 'revision'> & Editable & { label: string };
}
