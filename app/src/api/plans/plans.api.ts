import type { Page, Plan } from '@payments-admin/contract';
import { api } from '../client';

export async function listAllPlans(signal?: AbortSignal, cursor?: string): Promise<Plan[]> {
  const { items, nextCursor } = await api.get<Page<Plan>>('/plans', { limit: 100, cursor }, signal);
  return nextCursor ? [...items, ...(await listAllPlans(signal, nextCursor))] : items;
}
