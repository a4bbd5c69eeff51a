//! Decodes the blocks of an `.osm.pbf` file in parallel.

use std::io::BufRead;

use osmpbf::{Blob, BlobDecode, BlobReader, Element, HeaderBlock, PrimitiveBlock, RelMemberType};
use rayon::iter::{ParallelBridge, ParallelIterator};
use rustc_hash::FxHashSet;

use super::{
    Bounds, ElementId, ElementType, Member, OsmElements, Position, ReadError, Relation, Tags, Way,
};

/// Writers start a new block after this many elements.
const FULL_BLOCK_ELEMENT_COUNT: usize = 8000;
/// An untagged node or way exists only as part of another element. A few strays are normal.
const MAX_ORPHAN_COUNT: usize = 50;

impl From<osmpbf::Error> for ReadError {
    fn from(error: osmpbf::Error) -> Self {
        Self::Corrupt(error.to_string())
    }
}

pub(super) fn read_elements(mut reader: impl BufRead + Send) -> Result<OsmElements, ReadError> {
    let header = read_blob(&mut reader).ok().flatten();
    let Some(Ok(BlobDecode::OsmHeader(header))) = header.as_ref().map(Blob::decode) else {
        return Err(ReadError::UnknownFormat);
    };
    check_features(&header)?;

    let mut blocks = std::iter::from_fn(|| read_blob(&mut reader).transpose())
        .enumerate()
        .par_bridge()
        .map(|(index, blob)| Ok((index, decode_blob(&blob?)?)))
        .collect::<Result<Vec<_>, ReadError>>()?;
    blocks.sort_unstable_by_key(|&(index, _)| index);
    let is_last_block_full = blocks
        .last()
        .is_some_and(|(_, block)| block.nodes.len() + block.ways.len() == FULL_BLOCK_ELEMENT_COUNT);

    let mut elements = OsmElements {
        bounds: header.bbox().map(|bbox| Bounds {
            west: bbox.left,
            south: bbox.bottom,
            east: bbox.right,
            north: bbox.top,
        }),
        ..OsmElements::default()
    };
    for (_, block) in blocks {
        elements.append(block);
    }
    check_completeness(&elements, is_last_block_full)?;
    Ok(elements)
}

/// Unlike `BlobReader` alone, reports a file that ends inside a blob's length prefix.
fn read_blob(reader: &mut (impl BufRead + Send)) -> Result<Option<Blob>, ReadError> {
    if reader.fill_buf()?.is_empty() {
        return Ok(None);
    }
    let blob = BlobReader::new(reader)
        .next()
        .ok_or_else(|| ReadError::Corrupt("it ends inside a block".into()))??;
    Ok(Some(blob))
}

fn check_features(header: &HeaderBlock) -> Result<(), ReadError> {
    header
        .required_features()
        .iter()
        .try_for_each(|feature| match feature.as_str() {
            "OsmSchema-V0.6" | "DenseNodes" => Ok(()),
            "HistoricalInformation" => Err(ReadError::NotSnapshot),
            _ => Err(ReadError::UnsupportedFeature(feature.clone())),
        })
}

/// The format has no end marker, but it stores nodes, then ways, then relations. A file cut
/// between two blocks therefore lacks its relations, and holds parts of elements that never follow.
fn check_completeness(elements: &OsmElements, is_last_block_full: bool) -> Result<(), ReadError> {
    let max_orphan_count = if is_last_block_full {
        0
    } else {
        MAX_ORPHAN_COUNT
    };
    if elements.relations.is_empty() && count_orphans(elements) > max_orphan_count {
        return Err(ReadError::Incomplete);
    }
    Ok(())
}

/// Counts the untagged ways, and the untagged nodes that no way refers to.
fn count_orphans(elements: &OsmElements) -> usize {
    let way_node_ids = elements
        .ways
        .iter()
        .flat_map(|way| way.node_ids.iter().copied());
    let tagged_node_ids = elements.tagged_nodes.iter().map(|node| node.id);
    let used_node_ids: FxHashSet<i64> = way_node_ids.chain(tagged_node_ids).collect();
    let orphan_nodes = elements
        .nodes
        .iter()
        .filter(|node| !used_node_ids.contains(&node.id));
    let untagged_ways = elements.ways.iter().filter(|way| way.tags.is_empty());
    orphan_nodes.count() + untagged_ways.count()
}

fn decode_blob(blob: &Blob) -> Result<OsmElements, ReadError> {
    match blob.decode()? {
        BlobDecode::OsmData(block) => decode_block(&block),
        BlobDecode::OsmHeader(_) | BlobDecode::Unknown(_) => Ok(OsmElements::default()),
    }
}

fn decode_block(block: &PrimitiveBlock) -> Result<OsmElements, ReadError> {
    let mut elements = OsmElements::default();
    for element in block.elements() {
        match element {
            Element::DenseNode(node) => {
                let position = to_position(node.id(), node.lat(), node.lon())?;
                elements.add_node(node.id(), position, node.tags().collect());
            }
            Element::Node(node) => {
                let position = to_position(node.id(), node.lat(), node.lon())?;
                elements.add_node(node.id(), position, node.tags().collect());
            }
            Element::Way(way) => {
                // `osmium add-locations-to-ways` stores untagged nodes only in their ways.
                for (node_id, location) in way.refs().zip(way.node_locations()) {
                    if let Some(position) = Position::from_degrees(location.lat(), location.lon()) {
                        elements.add_node(node_id, position, Tags::default());
                    }
                }
                elements.ways.push(Way {
                    id: way.id(),
                    node_ids: way.refs().collect(),
                    tags: way.tags().collect(),
                });
            }
            Element::Relation(relation) => elements.relations.push(Relation {
                id: relation.id(),
                members: relation
                    .members()
                    .map(|member| decode_member(&member))
                    .collect::<Result<_, _>>()?,
                tags: relation.tags().collect(),
            }),
        }
    }
    Ok(elements)
}

fn to_position(node_id: i64, lat: f64, lon: f64) -> Result<Position, ReadError> {
    Position::from_degrees(lat, lon)
        .ok_or_else(|| ReadError::Corrupt(format!("node {node_id} has an invalid position")))
}

fn decode_member(member: &osmpbf::RelMember) -> Result<Member, ReadError> {
    let element_type = match member.member_type {
        RelMemberType::Node => ElementType::Node,
        RelMemberType::Way => ElementType::Way,
        RelMemberType::Relation => ElementType::Relation,
    };
    Ok(Member {
        element: ElementId {
            element_type,
            id: member.member_id,
        },
        role: member.role()?.into(),
    })
}
