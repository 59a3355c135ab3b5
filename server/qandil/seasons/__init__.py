"""An institution's seasons, one for each Ramadan."""
