"""The layout of the certificate, in ReportLab. Lengths are in points."""
