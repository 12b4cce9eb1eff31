"""Uploaded images: photos and floor plans."""
