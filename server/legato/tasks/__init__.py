"""Importing a module registers its tasks with Celery."""
