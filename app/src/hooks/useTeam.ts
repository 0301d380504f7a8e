import { adminsApi } from '@/api/team/team.api';
import { useRecordWrite } from './useRecords';
import { useWrite } from './useWrite';

export const useSetPermissions = () => useRecordWrite(adminsApi, adminsApi.setPermissions);

export const useChangeOwnPassword = () => useWrite(adminsApi.changeOwnPassword);
