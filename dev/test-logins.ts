/** Credentials that exist only in a development database and the development entry points. */
export const TEST_LOGINS = {
  adminPin: '2468',
  cameraCode: 'DEV2-DEV3-DEV4-DEV5',
  backOfficeEmail: 'manager@lintel.test',
  backOfficePassword: 'lintel-dev-password',
};
