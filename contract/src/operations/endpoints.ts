import { read, write } from '../core/endpoint';
import { ACCESS } from '../core/permissions';
import { recordAt } from '../core/record-endpoints';
import { editOf, SearchQuery } from '../core/records';
import {
  AppRelease,
  Device,
  DeviceCounts,
  DeviceFilters,
  DeviceQuery,
  FundraisingDecision,
  FundraisingQuery,
  FundraisingVerification,
  Installation,
  InstallationFields,
  InstallationQuery,
  NewInstallation,
  NewProduct,
  Product,
  ProductFields,
  ProductQuery,
  ReleaseEdit,
  ReleaseFields,
  ReleaseQuery,
  StockAdjustment,
  Technician,
  TechnicianFields,
} from './operations';

const access = ACCESS.operations;
const OPERATIONS = { access, topics: ['operations'] } as const;
const DEVICES = { access, topics: ['devices', 'merchants', 'clock'] } as const;

const product = recordAt('/products', Product, OPERATIONS);
export const productEndpoints = {
  ...product.all(ProductQuery, ProductFields),
  create: product.create(NewProduct),
  adjustStock: write('POST', '/products/:id/adjustments', { access, body: StockAdjustment, reply: Product }),
};

export const deviceEndpoints = {
  ...recordAt('/devices', Device, DEVICES).reads(DeviceQuery),
  count: read('/device-counts', { ...DEVICES, query: DeviceFilters, reply: DeviceCounts }),
};

export const technicianEndpoints = recordAt('/technicians', Technician, OPERATIONS).all(
  SearchQuery,
  TechnicianFields,
);

const installation = recordAt('/installations', Installation, {
  access,
  topics: ['operations', 'merchants', 'clock'],
});
export const installationEndpoints = {
  ...installation.reads(InstallationQuery),
  create: installation.create(NewInstallation),
  edit: installation.edit(editOf(InstallationFields)),
};

const fundraiser = recordAt('/fundraising', FundraisingVerification, {
  access,
  topics: ['operations', 'merchants'],
});
export const fundraiserEndpoints = {
  ...fundraiser.reads(FundraisingQuery),
  decide: fundraiser.edit(FundraisingDecision),
};

const release = recordAt('/releases', AppRelease, OPERATIONS);
export const releaseEndpoints = {
  ...release.all(ReleaseQuery, ReleaseFields),
  edit: release.edit(ReleaseEdit),
};
