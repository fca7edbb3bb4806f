export const recordsByMonth = [
  `CREATE INDEX record_by_month ON record (type, data ->> 'month')
    WHERE deleted_at IS NULL AND data ->> 'month' IS NOT NULL`,
];
