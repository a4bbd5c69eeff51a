//! Reads an extract, recognising its format by content.

use std::fs::File;
use std::io::{self, BufRead, BufReader};
use std::path::Path;

use flate2::read::MultiGzDecoder;
use indicatif::ProgressBar;

use super::{OsmData, pbf, xml};

const GZIP_SIGNATURE: &[u8] = b"\x1f\x8b";
const OTHER_ARCHIVE_SIGNATURES: [&[u8]; 4] =
    [b"BZh", b"PK\x03\x04", b"\xfd7zXZ", b"\x28\xb5\x2f\xfd"];
/// A PBF file starts with the big-endian length of a header of less than 64 KiB.
const PBF_SIGNATURE: &[u8] = b"\0\0";

/// Each message completes the sentence "cannot read FILE: …".
#[derive(Debug, thiserror::Error)]
pub enum ReadError {
    #[error(transparent)]
    Io(#[from] io::Error),
    #[error("it is not an OpenStreetMap extract; expected .osm.pbf or .osm XML")]
    UnknownFormat,
    #[error("it is a compressed archive; decompress it first")]
    Archive,
    #[error("it is a change or history file; expected a complete extract")]
    NotSnapshot,
    #[error("it requires the unsupported PBF feature {0:?}")]
    UnsupportedFeature(String),
    #[error("it is truncated or corrupt ({0}); download or save it again")]
    Corrupt(String),
    #[error(
        "it seems truncated: it has no relations, and untagged nodes or ways that belong to nothing; download it again, or if it was filtered on purpose, convert it to .osm XML"
    )]
    Incomplete,
    #[error("it is not UTF-8 text; save it as UTF-8")]
    Encoding,
    #[error("the server that exported it reported {0:?}")]
    ExportFailed(String),
    #[error("<{element}> ending at byte {offset} has a missing or invalid {attribute:?} attribute")]
    InvalidAttribute {
        element: String,
        attribute: &'static str,
        offset: u64,
    },
}

/// Reads `.osm.pbf`, `.osm` or `.osm.gz`. `progress` counts the file's bytes.
pub fn read_file(path: &Path, progress: &ProgressBar) -> Result<OsmData, ReadError> {
    let file = File::open(path)?;
    progress.set_length(file.metadata()?.len());
    let mut reader = BufReader::new(progress.wrap_read(file));
    let prefix = reader.fill_buf()?;
    let elements = if prefix.starts_with(PBF_SIGNATURE) {
        pbf::read_elements(reader)
    } else if prefix.starts_with(GZIP_SIGNATURE) {
        xml::read_elements(MultiGzDecoder::new(reader))
    } else if OTHER_ARCHIVE_SIGNATURES
        .iter()
        .any(|signature| prefix.starts_with(signature))
    {
        Err(ReadError::Archive)
    } else {
        xml::read_elements(reader)
    };
    elements.map(OsmData::from)
}
