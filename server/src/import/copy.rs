//! Bulk loading through PostgreSQL's binary `COPY` format.

use sqlx::PgConnection;

const HEADER: &[u8] = b"PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0";
const TRAILER: &[u8] = &(-1_i16).to_be_bytes();
const NULL_LENGTH: i32 = -1;
const ROWS_PER_MESSAGE: usize = 2048;

/// Encoded rows. Each value's type must be exactly that of its column.
#[derive(Default)]
pub struct CopyBuffer(Vec<u8>);

impl CopyBuffer {
    pub fn start_row(&mut self, column_count: i16) -> &mut Self {
        self.0.extend(column_count.to_be_bytes());
        self
    }

    /// Writes `bytea`, `text`, or a geometry as EWKB.
    #[expect(
        clippy::cast_possible_truncation,
        clippy::cast_possible_wrap,
        reason = "a value is far below 2 GiB"
    )]
    pub fn write_bytes(&mut self, value: impl AsRef<[u8]>) -> &mut Self {
        let bytes = value.as_ref();
        self.0.extend((bytes.len() as i32).to_be_bytes());
        self.0.extend_from_slice(bytes);
        self
    }

    pub fn write_bool(&mut self, value: bool) -> &mut Self {
        self.write_bytes([u8::from(value)])
    }

    pub fn write_i32(&mut self, value: i32) -> &mut Self {
        self.write_bytes(value.to_be_bytes())
    }

    pub fn write_f64(&mut self, value: f64) -> &mut Self {
        self.write_bytes(value.to_be_bytes())
    }

    pub fn write_optional_f32(&mut self, value: Option<f32>) -> &mut Self {
        if let Some(value) = value {
            return self.write_bytes(value.to_be_bytes());
        }
        self.0.extend(NULL_LENGTH.to_be_bytes());
        self
    }
}

/// Runs `statement`, a `COPY … FROM STDIN (FORMAT binary)`, with what `encode_row` writes for each
/// of `rows`. Rows are encoded in batches while PostgreSQL inserts the previous ones.
pub async fn copy_rows<T: Sync>(
    connection: &mut PgConnection,
    statement: &str,
    rows: &[T],
    encode_row: impl Fn(&T, &mut CopyBuffer) + Sync,
) -> Result<u64, sqlx::Error> {
    let mut copy = connection.copy_in_raw(statement).await?;
    copy.send(HEADER).await?;
    for batch in rows.chunks(ROWS_PER_MESSAGE) {
        let mut buffer = CopyBuffer::default();
        for row in batch {
            encode_row(row, &mut buffer);
        }
        copy.send(buffer.0).await?;
    }
    copy.send(TRAILER).await?;
    copy.finish().await
}
