//! Reads `.osm` XML as openstreetmap.org, JOSM and Overpass write it.

use std::borrow::Cow;
use std::io::{BufRead, BufReader, Read};
use std::str::FromStr;

use encoding_rs_io::DecodeReaderBytes;
use quick_xml::Reader;
use quick_xml::events::{BytesStart, Event};

use super::{Bounds, ElementId, Member, OsmElements, Position, ReadError, Relation, Tags, Way};

impl From<quick_xml::Error> for ReadError {
    fn from(error: quick_xml::Error) -> Self {
        match error {
            quick_xml::Error::Encoding(_) => Self::Encoding,
            other => Self::Corrupt(other.to_string()),
        }
    }
}

pub(super) fn read_elements(input: impl Read) -> Result<OsmElements, ReadError> {
    let mut reader = Reader::from_reader(BufReader::new(DecodeReaderBytes::new(input)));
    reader.config_mut().expand_empty_elements = true;
    let mut parser = Parser {
        reader,
        buffer: Vec::new(),
    };
    parser.read_root()?;

    let mut elements = OsmElements::default();
    while let Some(element) = parser.read_child()? {
        match element.start.name().as_ref() {
            b"node" | b"way" | b"relation" if !element.is_deleted()? => {
                parser.read_object(&element, &mut elements)?;
            }
            b"bounds" => {
                // JOSM writes one box for each download.
                let bounds = element.parse_bounds()?;
                elements.bounds = Some(elements.bounds.map_or(bounds, |old| old.union(bounds)));
                parser.skip_children(&element)?;
            }
            b"remark" | b"error" => {
                let text = parser.read_text()?;
                if !text.starts_with("runtime remark") {
                    return Err(ReadError::ExportFailed(text));
                }
            }
            _ => parser.skip_children(&element)?,
        }
    }
    Ok(elements)
}

struct Parser<R> {
    reader: Reader<R>,
    buffer: Vec<u8>,
}

impl<R: BufRead> Parser<R> {
    fn read_root(&mut self) -> Result<(), ReadError> {
        let root = self.read_child().ok().flatten();
        match root.as_ref().map(|root| root.start.name().into_inner()) {
            Some(b"osm") => Ok(()),
            Some(b"osmChange") => Err(ReadError::NotSnapshot),
            _ => Err(ReadError::UnknownFormat),
        }
    }

    /// Returns the start of the current element's next child, or `None` at the element's end.
    fn read_child(&mut self) -> Result<Option<XmlElement>, ReadError> {
        loop {
            self.buffer.clear();
            match self.reader.read_event_into(&mut self.buffer)? {
                Event::Start(start) => {
                    return Ok(Some(XmlElement {
                        start: start.into_owned(),
                        offset: self.reader.buffer_position(),
                    }));
                }
                Event::End(_) => return Ok(None),
                Event::Eof => return Err(ReadError::Corrupt("it ends before </osm>".into())),
                _ => {}
            }
        }
    }

    fn skip_children(&mut self, element: &XmlElement) -> Result<(), ReadError> {
        self.reader
            .read_to_end_into(element.start.name(), &mut self.buffer)?;
        Ok(())
    }

    /// Consumes the current element and returns its leading text.
    fn read_text(&mut self) -> Result<String, ReadError> {
        let text = match self.reader.read_event_into(&mut self.buffer)? {
            Event::Text(text) => String::from_utf8_lossy(&text).trim().to_owned(),
            _ => return Ok(String::new()),
        };
        while let Some(child) = self.read_child()? {
            self.skip_children(&child)?;
        }
        Ok(text)
    }

    fn read_object(
        &mut self,
        object: &XmlElement,
        elements: &mut OsmElements,
    ) -> Result<(), ReadError> {
        let id = object.parse_attribute("id")?;
        let mut tags: Vec<(String, String)> = Vec::new();
        let mut node_ids = Vec::new();
        let mut members = Vec::new();
        while let Some(child) = self.read_child()? {
            match child.start.name().as_ref() {
                b"tag" => tags.push((child.parse_attribute("k")?, child.parse_attribute("v")?)),
                b"nd" => {
                    let node_id = child.parse_attribute("ref")?;
                    node_ids.push(node_id);
                    // Overpass's `out geom` puts the positions here.
                    if child.find_attribute("lat")?.is_some() {
                        elements.add_node(node_id, child.parse_position()?, Tags::default());
                    }
                }
                b"member" => members.push(child.parse_member()?),
                _ => {}
            }
            self.skip_children(&child)?;
        }

        let tags = tags.into_iter().collect();
        match object.start.name().as_ref() {
            b"node" => elements.add_node(id, object.parse_position()?, tags),
            b"way" => elements.ways.push(Way {
                id,
                node_ids: node_ids.into(),
                tags,
            }),
            _ => elements.relations.push(Relation { id, members, tags }),
        }
        Ok(())
    }
}

struct XmlElement {
    start: BytesStart<'static>,
    offset: u64,
}

impl XmlElement {
    fn find_attribute(&self, name: &str) -> Result<Option<Cow<'_, str>>, quick_xml::Error> {
        self.start
            .try_get_attribute(name)?
            .map(|attribute| attribute.unescape_value())
            .transpose()
    }

    fn parse_attribute<T: FromStr>(&self, name: &'static str) -> Result<T, ReadError> {
        self.find_attribute(name)?
            .and_then(|value| value.trim().parse().ok())
            .ok_or_else(|| self.reject_attribute(name))
    }

    fn reject_attribute(&self, attribute: &'static str) -> ReadError {
        ReadError::InvalidAttribute {
            element: String::from_utf8_lossy(self.start.name().as_ref()).into_owned(),
            attribute,
            offset: self.offset,
        }
    }

    fn is_deleted(&self) -> Result<bool, ReadError> {
        Ok(self.find_attribute("action")?.as_deref() == Some("delete")
            || self.find_attribute("visible")?.as_deref() == Some("false"))
    }

    fn parse_position(&self) -> Result<Position, ReadError> {
        let lat: f64 = self.parse_attribute("lat")?;
        Position::from_degrees(lat, self.parse_attribute("lon")?)
            .ok_or_else(|| self.reject_attribute(if lat.abs() <= 90.0 { "lon" } else { "lat" }))
    }

    fn parse_bounds(&self) -> Result<Bounds, ReadError> {
        Ok(Bounds {
            west: self.parse_attribute("minlon")?,
            south: self.parse_attribute("minlat")?,
            east: self.parse_attribute("maxlon")?,
            north: self.parse_attribute("maxlat")?,
        })
    }

    fn parse_member(&self) -> Result<Member, ReadError> {
        Ok(Member {
            element: ElementId {
                element_type: self.parse_attribute("type")?,
                id: self.parse_attribute("ref")?,
            },
            role: self.find_attribute("role")?.unwrap_or_default().into(),
        })
    }
}
