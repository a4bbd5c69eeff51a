use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::import::names;

fn parse_tags(text: &str) -> Tags {
    text.split(',')
        .filter_map(|pair| pair.split_once('='))
        .collect()
}

#[track_caller]
fn assert_labels(cases: &[(&str, &str)]) {
    for &(tags, expected) in cases {
        let label = classify_tags(&parse_tags(tags)).map(|feature_type| feature_type.label);
        assert_eq!(label, Some(expected), "{tags}");
    }
}

#[test]
fn classifies_the_common_landmarks() {
    assert_labels(&[
        ("man_made=lighthouse,tourism=museum", "Lighthouse"),
        ("historic=fort,tourism=museum", "Fort"),
        ("historic=memorial,memorial=statue", "Statue"),
        ("highway=pedestrian,area=yes", "Square"),
        ("leisure=park,tourism=attraction", "Park"),
        ("amenity=place_of_worship,building=cathedral", "Cathedral"),
        ("amenity=place_of_worship,religion=muslim", "Mosque"),
        ("building=chapel;church", "Chapel"),
        (
            "amenity=place_of_worship,historic=wayside_shrine",
            "Wayside shrine",
        ),
        ("man_made=pier,highway=pedestrian,area=yes", "Pier"),
    ]);
}

#[test]
fn a_palace_is_not_a_fort() {
    assert_labels(&[
        ("historic=castle,castle_type=palace", "Palace"),
        ("historic=castle,building=government", "Palace"),
        ("historic=castle,building=yes", "Castle"),
    ]);
}

#[test]
fn a_listed_church_or_a_memorial_bridge_is_not_a_monument() {
    assert_labels(&[
        (
            "historic=monument,building=church,amenity=place_of_worship",
            "Church",
        ),
        ("memorial=war_memorial,man_made=bridge", "Bridge"),
    ]);
}

#[test]
fn an_article_makes_an_ordinary_object_a_landmark() {
    assert_labels(&[
        ("building=hotel,tourism=hotel,wikidata=Q1", "Hotel"),
        (
            "building=yes,shop=department_store,wikipedia=en:Store",
            "Building",
        ),
        ("landuse=cemetery,wikidata=Q1", "Cemetery"),
        ("natural=water,water=basin,wikidata=Q1", "Pool"),
    ]);
}

#[test]
fn leaves_out_what_nobody_points_at() {
    for tags in [
        "historic=memorial,memorial=plaque",
        "shop=bakery,tourism=attraction",
        "building=retail,shop=supermarket,brand:wikidata=Q1",
        "building=hotel,tourism=hotel",
        "highway=bus_stop,wikidata=Q1",
        "highway=pedestrian",
        "amenity=bench,historic=memorial",
        "tourism=artwork,artwork_type=statue,indoor=yes",
        "tourism=attraction,attraction=animal",
        "tourism=museum,entrance=main",
        "leisure=garden,garden:type=residential",
        "historic=wreck,wikidata=Q1",
        "historic=no,building=yes",
    ] {
        assert_eq!(classify_tags(&parse_tags(tags)), None, "{tags}");
    }
}

#[test]
fn an_article_title_stands_in_for_a_missing_name() {
    let tags = parse_tags("wikipedia=en:Old Mill (Bath)");
    assert_eq!(names::find_name(&tags), Some("Old Mill"));
}

#[test]
fn only_language_keys_are_translations() {
    let tags = parse_tags("name:de=Tor,name:zh-Hant=門,name:etymology:wikidata=Q1,name:left=West");
    let translations: Vec<_> = names::list_translations(&tags).collect();
    assert_eq!(translations, [("de", "Tor"), ("zh-Hant", "門")]);
}

#[test]
fn a_street_is_not_a_bridge_name() {
    let candidates = [
        "Key Bridge",
        "Pont Neuf",
        "Karlsbrücke",
        "Bridge Street",
        "Chain Bridge Road",
    ];
    assert_eq!(
        candidates.map(names::is_bridge_name),
        [true, true, true, false, false]
    );
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn any_tags_parse_to_storable_text(
        pairs in prop::collection::vec(
            ("name|name:.{0,4}|wikipedia|historic|tourism|building|(?s).{0,5}", "en:.{0,4}|(?s)[\\x00 ;#(é]{0,4}.{0,4}"),
            0..6,
        )
    ) {
        let tags: Tags = pairs.into_iter().collect();
        classify_tags(&tags);
        let name = names::find_name(&tags);
        prop_assert!(name.is_none_or(|name| !names::normalize_name(name).contains(' ')));

        let translations = names::list_translations(&tags).map(|(_, name)| name);
        let fields = tags.iter().flat_map(<[&str; 2]>::from);
        for text in fields.chain(translations).chain(name) {
            prop_assert!(!text.is_empty() && !text.contains('\0'));
        }
    }
}
