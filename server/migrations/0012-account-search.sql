-- Verifiers find accounts by any part of a name or email.
create extension if not exists pg_trgm;

create index on users using gin (search_key(email) gin_trgm_ops);
create index on clinicians using gin (search_key(name) gin_trgm_ops);
create index on facilities using gin (name_key gin_trgm_ops);
create index on users (role, email);
