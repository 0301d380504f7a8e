import type {
  AdminUser,
  LoginReply,
  LoginRequest,
  MfaRequest,
  ServerInfo,
  Session,
  StepUpReply,
} from '@payments-admin/contract';
import { api, request } from '../client';

export const getServerInfo = () => api.get<ServerInfo>('/info');

export const pingServer = () =>
  request<ServerInfo>({ url: '/info', timeout: 8000, 'axios-retry': { retries: 0 } });

export const logIn = (credentials: LoginRequest) => api.post<LoginReply>('/auth/login', credentials);

export const passChallenge = (answer: MfaRequest) => api.post<Session>('/auth/mfa', answer);

export const stepUp = (code: string) => api.post<StepUpReply>('/auth/stepup', { code });

export const getSignedInAdmin = () => api.get<AdminUser>('/auth/me');

export const logOut = () => api.post<void>('/auth/logout');
