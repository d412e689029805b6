/** Mumbai, the region closest to the travelers. */
export const REGION = 'asia-south1';

export const deployedFunctionsUrl = (projectId: string): string =>
  `https://${REGION}-${projectId}.cloudfunctions.net`;
