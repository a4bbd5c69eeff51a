//! Decides whether an upstream's title names one of our places.

use std::collections::BTreeSet;

use crate::folding::fold_case_and_accents;

/// Words that one source has and another omits, as in "National World War II Memorial".
const OPTIONAL_WORDS: [&str; 4] = ["the", "of", "and", "national"];

/// Ordered from the better match to the worse.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum NameMatch {
    Whole,
    /// The title adds a qualifier, as in "Old Mill (Kent)" or "Old Mill, Kent".
    Qualified,
    /// The names differ, and only the shared position makes them one place.
    Positional,
}

/// Matches whole names only: "Fort Reno" is neither "Fort Reno Park" nor "Fort Reno: Plaque".
pub fn match_title<'a>(title: &str, names: impl IntoIterator<Item = &'a str>) -> Option<NameMatch> {
    let whole = list_words(title);
    let unqualified = list_words(title.split(['(', '（', ',']).next().unwrap_or_default());
    let compare_name = |name| match list_words(name) {
        words if words.is_empty() => None,
        words if words == whole => Some(NameMatch::Whole),
        words => (words == unqualified).then_some(NameMatch::Qualified),
    };
    names.into_iter().filter_map(compare_name).min()
}

/// Whether one name adds a single word to the other and both end alike, as "Thomas Jefferson
/// Memorial" and "Jefferson Memorial" do. A title with a colon names a facility of the place.
pub fn differs_by_one_word(title: &str, name: &str) -> bool {
    let get_last_word = |text: &str| list_words(text.rsplit(' ').next().unwrap_or_default());
    let (title_words, name_words) = (list_words(title), list_words(name));
    !title.contains(':')
        && title_words.intersection(&name_words).count() >= 2
        && title_words.symmetric_difference(&name_words).count() == 1
        && get_last_word(title) == get_last_word(name)
}

/// Ignores case, accents, punctuation, word order and common abbreviations.
fn list_words(name: &str) -> BTreeSet<String> {
    fold_case_and_accents(name)
        .replace(['\'', '’'], "")
        .replace("united states", "us")
        .replace("u.s.", "us ")
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty() && !OPTIONAL_WORDS.contains(word))
        .map(|word| match word {
            "saint" => "st",
            "mount" => "mt",
            "fort" => "ft",
            "junior" => "jr",
            "theatre" => "theater",
            "centre" => "center",
            word => word,
        })
        .map(str::to_owned)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spelling_variants_match() {
        for (title, name) in [
            ("St. John's Co-Cathedral", "Saint John’s Co Cathedral"),
            ("World War II Memorial", "National World War II Memorial"),
            ("US Navy Memorial", "United States Navy Memorial"),
            ("Musée océanographique", "MUSEE OCEANOGRAPHIQUE"),
        ] {
            assert_eq!(
                match_title(title, [name]),
                Some(NameMatch::Whole),
                "{title}"
            );
        }
    }

    #[test]
    fn qualifier_is_a_weaker_match() {
        assert_eq!(
            match_title("Old Mill (Kent)", ["Old Mill"]),
            Some(NameMatch::Qualified)
        );
    }

    #[test]
    fn one_added_word_is_tolerated_unless_it_names_another_thing() {
        for (title, expected) in [
            ("Thomas Jefferson Memorial", true),
            ("Jefferson Memorial Bookstore", false),
            ("Restroom: Jefferson Memorial", false),
            ("Mason Memorial", false),
        ] {
            assert_eq!(
                differs_by_one_word(title, "Jefferson Memorial"),
                expected,
                "{title}"
            );
        }
    }

    #[test]
    fn part_of_a_name_does_not_match() {
        for (title, name) in [
            ("Fort Reno: Plaque", "Fort Reno"),
            ("Lincoln Memorial", "Lincoln"),
            ("(…)", "The"),
        ] {
            assert_eq!(match_title(title, [name]), None, "{title}");
        }
    }
}
