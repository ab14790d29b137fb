import { z } from 'zod';
import { ERROR_CODES } from './errors';

/** The name and payloads of a callable Cloud Function, declared once for the app and the server. */
export interface FunctionContract<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}

export function defineFunctionContract<Request, Response>(
  contract: FunctionContract<Request, Response>,
): FunctionContract<Request, Response> {
  return contract;
}

/** The `details` of a function's error. */
export const errorDetailsSchema = z.object({ code: z.enum(ERROR_CODES) });
