// A device cannot have been seen after the record that says so was written.
export default /* sql */ `
update devices set last_seen_at = updated_at where last_seen_at > greatest(updated_at, now()) + interval '5 minutes';
`;
