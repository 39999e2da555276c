export const apiErrors = {
  unreachable: 'The server cannot be reached. Check your connection and try again.',
} as const;
