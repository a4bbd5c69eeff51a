//! Importing extracts, and filling uncovered areas from Overpass.

mod extract;
mod faults;
mod formats;
mod geometry;
mod merging;
mod overpass;
mod reference;
mod updates;
