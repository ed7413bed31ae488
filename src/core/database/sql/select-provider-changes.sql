-- One page of changed items. An item_id that select-provider-item does not find is a deletion.
-- Parameters: the last sequence already reported, the page size.
SELECT sequence, item_id FROM provider_changes WHERE sequence > CAST(? AS INTEGER) ORDER BY sequence LIMIT ?
