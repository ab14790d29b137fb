export const RATE_TABLES = [
  `CREATE TABLE fx_rates (
    currency TEXT NOT NULL,
    date TEXT NOT NULL,
    rate TEXT NOT NULL,
    rate_date TEXT NOT NULL,
    is_final INTEGER NOT NULL,
    PRIMARY KEY (currency, date)
  ) STRICT, WITHOUT ROWID`,
];
