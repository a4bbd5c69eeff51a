//! The tags of one element.

/// OpenStreetMap allows 255 characters.
const MAX_FIELD_BYTES: usize = 10_000;

/// Keys, and namespaces of keys, that are frequent and that nothing reads.
const IGNORED_NAMESPACES: [&str; 10] = [
    "addr",
    "check_date",
    "contact",
    "created_by",
    "fixme",
    "gnis",
    "note",
    "roof",
    "source",
    "tiger",
];

/// Key-value pairs in a single allocation, because an extract holds millions of them. Each
/// key and value follows a character whose code is its length in bytes.
///
/// Keys and values are trimmed, non-empty and free of NUL, which PostgreSQL rejects in text.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct Tags(Box<str>);

impl Tags {
    pub fn get(&self, key: &str) -> Option<&str> {
        self.iter()
            .find_map(|(candidate, value)| (candidate == key).then_some(value))
    }

    /// Whether `key` is present with a value other than `no`.
    pub fn has(&self, key: &str) -> bool {
        self.get(key).is_some_and(|value| value != "no")
    }

    /// Whether the value of `key`, or an item of its `;`-separated list, is one of `values`.
    pub fn has_value(&self, key: &str, values: &[&str]) -> bool {
        self.get(key)
            .is_some_and(|list| list.split(';').any(|value| values.contains(&value.trim())))
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    pub fn iter(&self) -> impl Iterator<Item = (&str, &str)> {
        let mut text = &*self.0;
        std::iter::from_fn(move || Some((take_field(&mut text)?, take_field(&mut text)?)))
    }
}

impl<K: AsRef<str>, V: AsRef<str>> FromIterator<(K, V)> for Tags {
    fn from_iter<I: IntoIterator<Item = (K, V)>>(pairs: I) -> Self {
        let mut text = String::new();
        for (key, value) in pairs {
            let (key, value) = (key.as_ref().trim(), value.as_ref().trim());
            if !is_ignored(key)
                && let (Some(key_length), Some(value_length)) =
                    (encode_length(key), encode_length(value))
            {
                text.push(key_length);
                text.push_str(key);
                text.push(value_length);
                text.push_str(value);
            }
        }
        Self(text.into_boxed_str())
    }
}

/// Returns `None` for a field that is not to be stored.
fn encode_length(field: &str) -> Option<char> {
    let is_valid = (1..=MAX_FIELD_BYTES).contains(&field.len()) && !field.as_bytes().contains(&0);
    char::from_u32(u32::try_from(field.len()).ok()?).filter(|_| is_valid)
}

fn take_field<'a>(text: &mut &'a str) -> Option<&'a str> {
    let mut characters = text.chars();
    let length = characters.next()? as usize;
    let (field, rest) = characters.as_str().split_at_checked(length)?;
    *text = rest;
    Some(field)
}

fn is_ignored(key: &str) -> bool {
    IGNORED_NAMESPACES.iter().any(|namespace| {
        key.strip_prefix(namespace)
            .is_some_and(|rest| rest.is_empty() || rest.starts_with(':'))
    })
}
