export const RATE_TABLES = [
  `CREATE TABLE fx_rates (
    currency TEXT NOT NULL,
    date TEXT NOT NULL,
    rate TEXT NOT NULL,
    rate_date TEXT NOT NULL,
    is_final INTEGER NOT NULL,
    PRIMARY KEY (currency, date)
  ) STRICT, WITHOUT ROWID`,
  // Recent requests that returned a pending rate or none; they are not repeated at once.
  `CREATE TABLE fx_rate_attempts (
    currency TEXT NOT NULL,
    date TEXT NOT NULL,
    retry_at INTEGER NOT NULL,
    PRIMARY KEY (currency, date)
  ) STRICT, WITHOUT ROWID`,
];
