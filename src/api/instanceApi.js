import { instanceSchema } from '@constata/core';
import { ApiError } from './ApiError';

const INSTANCE_TIMEOUT_MS = 15000;

export async function fetchInstance(client) {
  const reply = await client.requestJson('/instance', { timeoutMs: INSTANCE_TIMEOUT_MS });
  const { data, error } = instanceSchema.safeParse(reply);
  if (error) {
    throw new ApiError('unexpectedReply', { cause: error });
  }
  return data;
}
