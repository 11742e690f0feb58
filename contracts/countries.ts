import { z } from 'zod';

export const countrySchema = z.enum(['AR', 'CL', 'UY']);
export type Country = z.infer<typeof countrySchema>;

export const COUNTRY_TIME_ZONES: Record<Country, string> = {
  AR: 'America/Argentina/Buenos_Aires',
  CL: 'America/Santiago',
  UY: 'America/Montevideo',
};

export const EMERGENCY_NUMBERS: Record<Country, string> = {
  AR: '911',
  CL: '133',
  UY: '911',
};
