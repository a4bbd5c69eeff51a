use proptest::{prelude::*, test_runner::RngSeed};

use super::*;

pub fn build_proptest_config() -> ProptestConfig {
    ProptestConfig {
        rng_seed: RngSeed::Fixed(7),
        failure_persistence: None,
        ..ProptestConfig::default()
    }
}

#[test]
fn pronunciation_guides_are_removed() {
    for (text, expected) in [
        (
            "St. Mary's (/ˈmɛəriz/; ) was built.",
            "St. Mary's was built.",
        ),
        (
            "Elm Square (/ˈɛlm, -əm/ EL-m) is wide.",
            "Elm Square is wide.",
        ),
        (
            "Torn (Swedish pronunciation: [tuːɳ] ⓘ) is tall.",
            "Torn is tall.",
        ),
        (
            "Loo (Dutch: Het Loo [ɦɛt ˈloː], meaning Lea) is old.",
            "Loo (Dutch: Het Loo, meaning Lea) is old.",
        ),
        (
            "Ann Lee (/liː/ (listen);[a] May 1, 1850) wrote.",
            "Ann Lee (May 1, 1850) wrote.",
        ),
        (
            "Garten (German: [ˈɡaʁtn̩], Garden) is green.",
            "Garten (Garden) is green.",
        ),
        ("Hall (pronounced ) stands.", "Hall stands."),
        ("Belvoir (pronounced BEE-vər) stands.", "Belvoir stands."),
        ("天壇（）是祭壇。", "天壇是祭壇。"),
    ] {
        assert_eq!(clean_paragraph(text), expected);
    }
}

#[test]
fn ordinary_parentheses_and_slashes_are_kept() {
    for text in [
        "It is 1,234 feet (1,376.5 m; 0.2 mi) long.",
        "He fell (and was pronounced dead) in 1813/14 near Ærø/Als/Fyn.",
        "The plaque reads \"[sic]\" and 3 < 4.",
    ] {
        assert_eq!(clean_paragraph(text), text);
    }
}

#[test]
fn reference_marks_and_markup_are_removed() {
    let text = "It <b>opened</b>\0 in 1901.[12][citation needed]  It closed [note 2].";

    assert_eq!(clean_paragraph(text), "It opened in 1901. It closed.");
}

#[test]
fn html_becomes_paragraphs_without_headings() {
    let html = "<h4>History</h4><p>Guns &amp; <a href='x'>mortars</a>\nfired.<br /> <br />Then&nbsp;peace.</p>End.<script>x()</script>";

    assert_eq!(
        convert_html(html),
        "Guns & mortars fired.\n\nThen peace.\n\nEnd."
    );
}

#[test]
fn summary_is_two_whole_sentences() {
    for expected in [
        "St. Mary's was built c. 1250. It has a 3.5 m cross.",
        "J. R. Smith gave it to the U.S. Army in 1901. It stands (on Mt. Hope. Really) alone.",
        "Die Burg fiel am 3. Mai 1525. Sie ist eine Ruine.",
        "它建於1420年。它很大。",
    ] {
        assert_eq!(
            extract_summary(&format!("{expected} Third sentence.")),
            expected
        );
    }
}

#[test]
fn summary_leaves_out_a_long_second_sentence() {
    let text = format!("It is old. It is {}big.", "very ".repeat(100));

    assert_eq!(extract_summary(&text), "It is old.");
}

#[test]
fn long_story_ends_at_a_paragraph() {
    let paragraph = "word ".repeat(1800);

    let story = join_paragraphs([paragraph.as_str(); 3]);

    assert_eq!(story, [paragraph.trim(); 2].join("\n\n"));
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn any_text_gives_a_short_summary_without_nul(text in r"([()（）\[\]/<>;,.。 \n\x00ˈa]|<p>|\PC){0,900}") {
        let summary = extract_summary(&convert_html(&text));

        prop_assert!(summary.chars().count() <= 601 && !summary.contains('\0'));
    }
}
