import type {
  AppRelease,
  Device,
  DeviceCounts,
  FundraisingDecision,
  FundraisingVerification,
  Installation,
  InstallationFields,
  NewProduct,
  Product,
  ReleaseFields,
  StockAdjustment,
  Technician,
  TechnicianFields,
} from '@payments-admin/contract';
import { api, path } from '../client';
import { type ListFilters, recordReader, recordSource } from '../records/records.api';

export const products = recordSource<Product, NewProduct>('products');
export const devices = recordReader<Device>('devices');
export const installations = recordSource<Installation, InstallationFields>('installations');
export const technicians = recordSource<Technician, TechnicianFields>('technicians');
export const fundraisers = recordReader<FundraisingVerification>('fundraising');
export const releases = recordSource<AppRelease, ReleaseFields>('releases');

export const adjustStock = (id: string, adjustment: StockAdjustment) =>
  api.post<Product>(path`/products/${id}/adjustments`, adjustment);

export const getDeviceCounts = (filters: ListFilters, signal?: AbortSignal) =>
  api.get<DeviceCounts>('/device-counts', filters, signal);

export const decideFundraiser = (id: string, decision: FundraisingDecision) =>
  api.patch<FundraisingVerification>(path`/fundraising/${id}`, decision);
