def list_media_files(app):
    return [path for path in app.config["MEDIA_DIRECTORY"].rglob("*") if path.is_file()]
