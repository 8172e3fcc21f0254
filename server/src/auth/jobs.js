async function deleteExpiredCredentials({ pool, clock }) {
  await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [clock.now()]);
}

export const AUTH_JOBS = [
  { name: 'deleteExpiredCredentials', schedule: '*/10 * * * *', run: deleteExpiredCredentials },
];
