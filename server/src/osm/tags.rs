//! The tags of one element.

const SEPARATOR: char = '\0';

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

/// Key-value pairs in a single allocation, because an extract holds millions of them.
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
        let mut fields = self.0.split_terminator(SEPARATOR);
        std::iter::from_fn(move || Some((fields.next()?, fields.next()?)))
    }
}

impl<K: AsRef<str>, V: AsRef<str>> FromIterator<(K, V)> for Tags {
    fn from_iter<I: IntoIterator<Item = (K, V)>>(pairs: I) -> Self {
        let mut text = String::new();
        for (key, value) in pairs {
            let fields = [key.as_ref().trim(), value.as_ref().trim()];
            let is_valid = |field: &&str| !field.is_empty() && !field.contains(SEPARATOR);
            if !is_ignored(fields[0]) && fields.iter().all(is_valid) {
                for field in fields {
                    text.push_str(field);
                    text.push(SEPARATOR);
                }
            }
        }
        Self(text.into_boxed_str())
    }
}

fn is_ignored(key: &str) -> bool {
    let namespace = key.split_once(':').map_or(key, |(namespace, _)| namespace);
    IGNORED_NAMESPACES.contains(&namespace)
}
