import { z } from 'zod';

const requiredVariable = z.string({ error: 'Not set. Start the dev entry with "npm run dev".' });

export const { apiUrl, simulatorUrl, databaseId } = z
  .object({
    apiUrl: requiredVariable,
    simulatorUrl: requiredVariable,
    databaseId: requiredVariable,
  })
  .parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    simulatorUrl: process.env.EXPO_PUBLIC_SIMULATOR_URL,
    databaseId: process.env.EXPO_PUBLIC_DATABASE_ID,
  });
