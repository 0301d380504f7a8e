export default /* sql */ `
create table compliance_cases (
  id record_id primary key,
  merchant_id record_id not null references merchants,
  kind text not null check (kind in ('aml', 'kyc', 'charity', 'mid')),
  risk_tier text not null check (risk_tier in ('low', 'medium', 'high')),
  score integer not null check (score between 0 and 100),
  -- Lowest first: by tier, then by score.
  queue_rank integer not null generated always as (
    case risk_tier when 'high' then 1000 when 'medium' then 2000 else 3000 end - score
  ) stored,
  status text not null check (status in ('open', 'approved', 'rejected')),
  reasons jsonb not null,
  documents jsonb not null,
  submitted_at instant not null,
  decision_reason text,
  decided_by text,
  decided_at instant,
  decided_here boolean not null default false,
  version integer not null default 1,
  edited_at jsonb not null default '{}',
  updated_at instant
);
create index on compliance_cases (status, kind, queue_rank, submitted_at, id);
create index on compliance_cases (status, queue_rank, submitted_at, id);
create index on compliance_cases (merchant_id, submitted_at);

-- Keyed by content, so the evidence behind a decision outlives a replacement.
create table document_contents (
  sha256 text primary key,
  bytes bytea not null
);
`;
