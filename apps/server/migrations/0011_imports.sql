-- An import finds a row's customer by name and phone ending, and its unit by any serial it has had.
create index customers_likeness on customers ((name_folded || right(phone_digits, 6)));
create index units_former_serials on units using gin (former_serials) where former_serials <> '{}';
