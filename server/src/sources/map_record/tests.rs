use proptest::prelude::*;

use super::{date::describe_date, *};
use crate::sources::text::tests::build_proptest_config;

fn compose_text(feature_type: &str, height_m: Option<f32>, tags: &[(&str, &str)]) -> String {
    let tags = tags
        .iter()
        .map(|&(key, value)| (key.to_owned(), value.to_owned()))
        .collect();
    let feature = MapFeature {
        id: "osm:n1",
        name: "Old Mark",
        feature_type,
        height_m,
        tags: &tags,
    };
    feature.compose_record(Utc::now()).text
}

#[test]
fn place_without_further_tags_has_one_sentence() {
    assert_eq!(
        compose_text("Obelisk", None, &[]),
        "Old Mark is an obelisk."
    );
}

#[test]
fn tags_become_sentences() {
    let tags = [
        ("religion", "christian"),
        ("denomination", "roman_catholic"),
        ("start_date", "1577"),
        ("architect", "Ann Vella;Tom Borg Jr."),
        ("heritage", "2"),
        ("description", "seat of the bishop"),
        ("inscription", "\"Pax vobis\""),
    ];

    assert_eq!(
        compose_text("Cathedral", Some(42.3), &tags),
        "Old Mark is a Roman Catholic cathedral. It dates from 1577 and was designed by Ann Vella and \
         Tom Borg Jr. It is a protected heritage site. It stands 42 metres (139 feet) tall.\n\n\
         Seat of the bishop.\n\nIts inscription reads: “Pax vobis”"
    );
}

#[test]
fn placeholder_values_are_left_out() {
    let tags = [
        ("architect", "unknown"),
        ("heritage", "no"),
        ("inscription", "yes"),
        ("start_date", "?"),
    ];

    assert_eq!(compose_text("Statue", None, &tags), "Old Mark is a statue.");
}

#[test]
fn peak_states_its_elevation() {
    let text = compose_text("Peak", None, &[("natural", "peak"), ("ele", "253")]);

    assert_eq!(
        text,
        "Old Mark is a peak. It rises 253 metres (830 feet) above sea level."
    );
}

#[test]
fn date_notations_read_as_english() {
    for (value, expected) in [
        ("1922-05-30", "30 May 1922"),
        ("1922-05", "1922"),
        ("~1855", "about 1855"),
        ("1860s", "the 1860s"),
        ("late C18", "the late 18th century"),
        ("C21", "the 21st century"),
        ("before 1823", "before 1823"),
        ("1552..1560", "between 1552 and 1560"),
        ("1552-1560", "between 1552 and 1560"),
        ("3600 BC", "3600 BC"),
        ("0080", "80"),
    ] {
        assert_eq!(describe_date(value).as_deref(), Some(expected), "{value}");
    }
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn any_tag_value_gives_a_record_that_names_the_place(value in "[-~.;C0-9s ]{0,12}|\\PC{0,20}") {
        let keys = ["start_date", "architect", "denomination", "religion", "description", "inscription", "material"];

        let text = compose_text("Fort", None, &keys.map(|key| (key, value.as_str())));

        prop_assert!(text.starts_with("Old Mark is a"));
    }
}
