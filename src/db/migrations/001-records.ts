export const CREATE_RECORDS = `
  CREATE TABLE records (
    id TEXT NOT NULL PRIMARY KEY,
    shop_id TEXT NOT NULL,
    -- ISO 8601 with the UTC offset that the bowl was logged in; its prefix is the local date.
    served_at TEXT NOT NULL,
    served_at_ms INTEGER NOT NULL,
    menu_name TEXT NOT NULL CHECK (length(menu_name) BETWEEN 1 AND 40),
    price_yen INTEGER CHECK (price_yen BETWEEN 0 AND 99999),
    noodle_amount TEXT NOT NULL CHECK (noodle_amount IN ('less', 'normal', 'more', 'extra')),
    firm INTEGER NOT NULL CHECK (firm IN (0, 1)),
    light INTEGER NOT NULL CHECK (light IN (0, 1)),
    less_oil INTEGER NOT NULL CHECK (less_oil IN (0, 1)),
    call_garlic TEXT NOT NULL CHECK (call_garlic IN ('none', 'normal', 'more', 'extraMore')),
    call_veg TEXT NOT NULL CHECK (call_veg IN ('none', 'normal', 'more', 'extraMore')),
    call_fat TEXT NOT NULL CHECK (call_fat IN ('none', 'normal', 'more', 'extraMore')),
    call_seasoning TEXT NOT NULL CHECK (call_seasoning IN ('none', 'normal', 'more', 'extraMore')),
    emulsion INTEGER CHECK (emulsion BETWEEN 1 AND 5),
    veg_done INTEGER CHECK (veg_done BETWEEN 1 AND 5),
    pork INTEGER CHECK (pork BETWEEN 1 AND 5),
    variance TEXT NOT NULL CHECK (variance IN ('above', 'normal', 'below')),
    finished_soup INTEGER NOT NULL CHECK (finished_soup IN (0, 1)),
    score INTEGER CHECK (score BETWEEN 1 AND 5),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    -- menu_name and note after normalizeSearchText.
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE INDEX records_by_instant ON records (served_at_ms, created_at, id);
  CREATE INDEX records_by_shop ON records (shop_id, served_at_ms, created_at, id);
  CREATE INDEX records_by_local_time ON records (served_at);
  CREATE INDEX records_for_totals
    ON records (shop_id, noodle_amount, served_at_ms, score, price_yen);
  CREATE INDEX records_with_finished_soup ON records (served_at_ms) WHERE finished_soup = 1;
  CREATE INDEX records_by_weekday
    ON records (shop_id, CAST(strftime('%w', substr(served_at, 1, 10)) AS INTEGER), variance);

  CREATE TABLE record_photos (
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    photo_index INTEGER NOT NULL CHECK (photo_index BETWEEN 0 AND 3),
    local_uri TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    PRIMARY KEY (record_id, photo_index)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX record_photos_by_uri ON record_photos (local_uri);

  -- At most one row, because only one editor is open at a time.
  CREATE TABLE draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT;
`;
