-- Items whose bytes have not arrived: few at any time, and looked over every hour.
create index evidence_not_received on evidence (complaint_id) where upload_state <> 'done';
