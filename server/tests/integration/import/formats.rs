//! Files as people save and download them.

use std::io::Write;

use super::extract::*;
use crate::support::TestApp;

/// `osmium cat` of a file with one monument node, "Column", and one building way.
const PBF: &[u8] = include_bytes!("../../fixtures/column.osm.pbf");
/// A hundred untagged nodes, as a file has them when it is cut after its last block of nodes.
const NODES_ONLY_PBF: &[u8] = include_bytes!("../../fixtures/nodes_only.osm.pbf");
/// The monument "Column" and 7,999 trees: exactly one full block, and no relations.
const FULL_BLOCK_PBF: &[u8] = include_bytes!("../../fixtures/full_block.osm.pbf");

const JOSM_XML: &str = "<?xml version='1.0' encoding='UTF-8'?>\r
<!-- saved by hand -->\r
<osm version='0.6' upload='never' generator='JOSM'>\r
  <way id='-4' action='delete'><nd ref='-1'/><nd ref='-2'/><tag k='man_made' v='pier'/><tag k='name' v='Deleted'/></way>\r
  <node id='-1' action='modify' lat='48.005' lon='11.025'>\r
    <tag k='historic' v='fort' /><tag k='name' v=' Tür &amp; Tor ' />\r
  </node>\r
  <node id='-2' action='delete' lat='48.006' lon='11.025'><tag k='historic' v='fort'/><tag k='name' v='Deleted'/></node>\r
  <node id='3' visible='false'/>\r
</osm>\r\n";

/// Imports `bytes` over existing data, and returns the error after checking that the data is intact.
async fn import_invalid_file(bytes: &[u8]) -> String {
    let app = Extract::new().monument(1, (0, 0)).serve().await;
    let error = import_bytes(&app, bytes).await.unwrap_err();
    assert_eq!(list_names(&app).await, ["M1"]);
    error.to_string()
}

#[tokio::test]
async fn a_pbf_file_imports() {
    let app = TestApp::start().await;

    import_bytes(&app, PBF).await.unwrap();

    assert_eq!(list_names(&app).await, ["Column"]);
    assert_area(&list_buildings(&app).await[0], 22.2 * 14.9);
}

#[tokio::test]
async fn a_complete_pbf_file_that_ends_in_a_full_block_imports() {
    let app = TestApp::start().await;

    import_bytes(&app, FULL_BLOCK_PBF).await.unwrap();

    assert_eq!(list_names(&app).await, ["Column"]);
}

#[tokio::test]
async fn a_josm_file_imports_in_any_encoding_with_a_byte_order_mark_or_gzipped() {
    let with_mark = format!("\u{feff}{JOSM_XML}");
    let utf16: Vec<u8> = with_mark
        .encode_utf16()
        .flat_map(u16::to_le_bytes)
        .collect();
    let mut gzip = flate2::write::GzEncoder::new(Vec::new(), flate2::Compression::fast());
    gzip.write_all(JOSM_XML.as_bytes()).unwrap();

    for bytes in [
        JOSM_XML.into(),
        with_mark.into_bytes(),
        utf16,
        gzip.finish().unwrap(),
    ] {
        let app = TestApp::start().await;
        import_bytes(&app, bytes).await.unwrap();
        assert_eq!(list_names(&app).await, ["Tür & Tor"]);
    }
}

#[tokio::test]
async fn a_pbf_file_cut_inside_a_block_is_rejected() {
    let error = import_invalid_file(&PBF[..PBF.len() - 10]).await;

    assert!(error.contains("truncated"), "{error}");
}

#[tokio::test]
async fn a_pbf_file_cut_inside_a_length_prefix_is_rejected() {
    let error = import_invalid_file(&[PBF, &[0, 0]].concat()).await;

    assert!(error.contains("truncated"), "{error}");
}

#[tokio::test]
async fn a_pbf_file_cut_between_blocks_is_rejected() {
    let error = import_invalid_file(NODES_ONLY_PBF).await;

    assert!(error.contains("truncated"), "{error}");
}

#[tokio::test]
async fn an_xml_file_cut_between_elements_is_rejected() {
    let error =
        import_invalid_file(JOSM_XML.trim_end().trim_end_matches("</osm>").as_bytes()).await;

    assert!(error.contains("truncated"), "{error}");
}

#[tokio::test]
async fn the_error_for_an_unusable_file_names_the_cause() {
    let cases: [(&[u8], &str); 9] = [
        (b"", "not an OpenStreetMap extract"),
        (
            b"<!DOCTYPE html><html><body>404</body></html>",
            "not an OpenStreetMap extract",
        ),
        (
            br#"{"type": "FeatureCollection"}"#,
            "not an OpenStreetMap extract",
        ),
        (b"BZh91AY&SY", "decompress it first"),
        (
            b"<osmChange><create/></osmChange>",
            "change or history file",
        ),
        (b"<osm/>", "no places, buildings or streets"),
        (
            b"<osm><remark>runtime error: Query timed out</remark></osm>",
            "Query timed out",
        ),
        (
            b"<osm><node id='1' lat='48,005' lon='11'/></osm>",
            r#"invalid "lat""#,
        ),
        (
            b"<osm><node id='1' lat='48' lon='11'><tag k='name' v='T\xfcr'/></node></osm>",
            "UTF-8",
        ),
    ];
    let app = TestApp::start().await;

    for (bytes, expected) in cases {
        let error = import_bytes(&app, bytes).await.unwrap_err().to_string();
        assert!(error.contains(expected), "{error}");
    }
}
