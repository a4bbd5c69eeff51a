//! The spelling in which names are compared.

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

pub fn fold_case_and_accents(name: &str) -> String {
    let letters = name.nfkd().filter(|&c| !is_combining_mark(c));
    letters.collect::<String>().to_lowercase()
}
