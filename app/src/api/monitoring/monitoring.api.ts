import type { ActionItem, HealthCheck, MetricSnapshot, Page, ReportQuery } from '@payments-admin/contract';
import { api } from '../client';

export const getMetrics = (report: ReportQuery, signal?: AbortSignal) =>
  api.get<MetricSnapshot>('/metrics', report, signal);

export const listActionItems = async (signal?: AbortSignal) =>
  (await api.get<Page<ActionItem>>('/actions', {}, signal)).items;

export const listHealthChecks = async (signal?: AbortSignal) =>
  (await api.get<Page<HealthCheck>>('/health', {}, signal)).items;
