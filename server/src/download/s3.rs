use aws_config::{BehaviorVersion, timeout::TimeoutConfig};
use aws_sdk_s3::{
    Client,
    config::Builder,
    error::{ProvideErrorMetadata, SdkError},
    operation::get_object::GetObjectError,
};

use super::{CONNECT_TIMEOUT, DownloadError, DownloadFile, READ_TIMEOUT, describe_root_cause};

/// `location` is `BUCKET/KEY`. The key is literal, as in the AWS CLI. Credentials, region and
/// endpoint come from the SDK's usual sources.
pub async fn download(location: &str, file: &mut DownloadFile) -> Result<(), DownloadError> {
    let (bucket, key) = location
        .split_once('/')
        .filter(|(bucket, key)| {
            !bucket.is_empty() && !bucket.contains([':', '@']) && !key.is_empty()
        })
        .ok_or(DownloadError::InvalidS3Url)?;
    let timeouts = TimeoutConfig::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .read_timeout(READ_TIMEOUT)
        .build();
    let config = aws_config::defaults(BehaviorVersion::latest())
        .timeout_config(timeouts)
        .load()
        .await;
    // Self-hosted stores rarely have a host name for each bucket.
    let s3_config = Builder::from(&config)
        .force_path_style(config.endpoint_url().is_some())
        .build();
    let request = Client::from_conf(s3_config)
        .get_object()
        .bucket(bucket)
        .key(key);
    let mut object = request
        .send()
        .await
        .map_err(|error| DownloadError::Request(describe_error(&error)))?;
    file.set_declared_length(
        object
            .content_length
            .and_then(|length| length.try_into().ok()),
    )?;
    while file.write_chunk(object.body.try_next().await).await? {}
    Ok(())
}

/// The message of an S3 error can quote the access key, so only its code is reported.
fn describe_error(error: &SdkError<GetObjectError>) -> String {
    match (error.code(), error.raw_response()) {
        (Some(code), _) => format!("S3 answered {code}"),
        (None, Some(response)) => format!("S3 answered {}", response.status()),
        (None, None) => describe_root_cause(error),
    }
}
